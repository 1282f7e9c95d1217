import { describe, expect, it } from '@jest/globals'
import { fireEventAsync, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { Image } from 'react-native'
import { markdownEdits } from '@/components/markdownEdits'
import { RichText } from '@/components/RichText'
import { RichTextEditor } from '@/components/RichTextEditor'
import { fontStyle } from '@/components/Text'
import { press, renderScreen } from './render'

describe('rich text', () => {
  it('keeps HTML as text, links only to the web, and loads no image', async () => {
    const text = [
      '## Café',
      '<script>alert(1)</script> <b>x</b> & {{name}}',
      '[safe](https://uni.example) [script](javascript:alert(1)) [mail](mailto:a@uni.example)',
      '![a picture](https://uni.example/a.png)',
      '- مرحبا',
    ].join('\n\n')
    renderScreen(<RichText text={text} />)
    expect(await screen.findByRole('heading', { name: 'Café' })).toBeTruthy()
    expect(screen.getByText('<script>alert(1)</script> <b>x</b> & {{name}}')).toBeTruthy()
    expect(screen.getByText('safe [script](javascript:alert(1)) [mail](mailto:a@uni.example)')).toBeTruthy()
    expect(screen.getAllByRole('link')).toHaveLength(2)
    expect(screen.getByRole('link', { name: 'a picture' })).toBeTruthy()
    expect(screen.UNSAFE_queryByType(Image)).toBeNull()
    expect(screen.getByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl' })
  })

  it.each(['10~15 min, 20~30 words', 'Je (___) et tu (___).', 'Nachbar*innen und Tutor*innen'])(
    'shows %s as typed',
    async (text) => {
      renderScreen(<RichText text={text} />)
      expect(await screen.findByText(text)).toBeTruthy()
    },
  )

  it('keeps the number of each line', async () => {
    renderScreen(<RichText text={'6. Dezember\n19. Dezember'} />)
    expect(await screen.findByText('19.')).toBeTruthy()
  })

  it.each([
    ["**l'**école", "l'"],
    ['**今天很好。**明天', '今天很好。'],
  ])('shows the bold of %s', async (text, bold) => {
    renderScreen(<RichText text={text} />)
    expect(await screen.findByText(bold)).toHaveStyle(fontStyle('heavy'))
  })
})

describe('the editor', () => {
  it.each<[keyof typeof markdownEdits, string, string]>([
    ['bold', 'a «word »b', 'a **«word»** b'],
    ['bold', 'a **«word»** b', 'a «word» b'],
    ['bold', '- «a\n- b»', '- **«a**\n- **b»**'],
    ['bold', 'a **word«»**', 'a **word**«»'],
    ['bold', 'a **word «»**', 'a **word** «»'],
    ['bold', 'a **«»**', 'a «»'],
    ['bold', '«a **b** c»', '**«a b c»**'],
    ['bold', '**a «b» c**', '**a** «b» **c**'],
    ['bold', '«- a»', '- **«a»**'],
    ['italic', '«Liebe Tutor*innen»', '*«Liebe Tutor*innen»*'],
    ['italic', '«a*b»', '*«a\\*b»*'],
    ['heading', '6. Dezember«»', '## 6. Dezember«»'],
    ['link', '«- **map**\n- b»', '- **[map](«https://»)**\n- b'],
    ['italic', 'a «»', 'a *«»*'],
    ['italic', '**«a»**', '***«a»***'],
    ['italic', '***«a»***', '**«a»**'],
    ['heading', 'a\n- b«»c\nd', 'a\n## bc«»\nd'],
    ['numbers', '«a\n\nb\n»c', '«1. a\n\n2. b»\nc'],
    ['bullets', '- «a\n- b»', '«a\nb»'],
    ['bullets', '«»\na', '- «»\na'],
    ['link', '«map»', '[map](«https://»)'],
  ])('applies %s to %j', (tool, before, after) => {
    const selection = { start: before.indexOf('«'), end: before.indexOf('»') - 1 }
    const { text, start, end } = markdownEdits[tool]({ text: before.replace(/[«»]/g, ''), ...selection })
    expect(`${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`).toBe(after)
  })

  it('marks the selection and previews it', async () => {
    function Editor() {
      const [value, setValue] = useState('Hello\nthere')
      return <RichTextEditor label="Text" value={value} onChange={setValue} />
    }
    renderScreen(<Editor />)
    const selection = { start: 0, end: 2 }
    await fireEventAsync(await screen.findByLabelText('Text'), 'selectionChange', { nativeEvent: { selection } })
    await press('Heading')
    await press('Preview')
    expect(screen.getByRole('heading', { name: 'Hello' })).toBeTruthy()
    await press('Write')
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('## Hello\nthere')
  })
})
