import { expect, jest, test } from '@jest/globals'
import { act, fireEventAsync, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { AccessibilityInfo, KeyboardAvoidingView, Modal, Platform, View } from 'react-native'
import { Button } from '@/components/Button'
import { FormDialog } from '@/components/FormDialog'
import { LanguagePicker } from '@/components/LanguagePicker'
import { Screen } from '@/components/Screen'
import { TextField } from '@/components/TextField'
import { press, renderScreen, typeInto } from './render'

function FormWithPicker() {
  const [open, setOpen] = useState(true)
  const [language, setLanguage] = useState<string>()
  if (!open) return null
  return (
    <FormDialog
      title="New list"
      submitLabel="Save"
      submitting={false}
      hasUnsavedText
      onSubmit={() => {}}
      onClose={() => setOpen(false)}
    >
      <LanguagePicker label="Language" value={language} onChange={setLanguage} />
    </FormDialog>
  )
}

const modals = () => screen.UNSAFE_queryAllByType(Modal)
const pressSystemBack = () => act(async () => void modals()[0]!.props.onRequestClose())

test('a picker and a question over a dialog share its one native Modal, and Back closes the top one', async () => {
  renderScreen(<FormWithPicker />)
  await press(/^Language/)
  expect(modals()).toHaveLength(1)
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  await typeInto('Search languages', 'Finn')
  await press(/^Finnish/)
  await press('Language: Finnish')
  await pressSystemBack()
  expect(screen.getByRole('button', { name: 'Save' })).toBeTruthy()

  await pressSystemBack()
  await screen.findByText('Discard your changes?')
  expect(modals()).toHaveLength(1)
  await press('Discard')
  expect(modals()).toHaveLength(0)
})

test("a screen under a call's bar rises by that much more above the keyboard", async () => {
  renderScreen(<Screen title="Chat" />)
  const title = await screen.findByText('Chat')
  for (const { instance } of screen.UNSAFE_getAllByType(View)) {
    if (instance) instance.measure = (report: (...frame: number[]) => void) => report(0, 0, 390, 753, 0, 91)
  }
  await fireEventAsync(screen.UNSAFE_getByType(KeyboardAvoidingView).parent ?? title, 'layout')
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(91)
})

test('on iOS a long field grows and does not scroll, which keeps its caret above the keyboard', async () => {
  renderScreen(<TextField multiline label="About you" />)
  expect((await screen.findByLabelText('About you')).props.scrollEnabled).toBe(Platform.OS !== 'ios')
})

test("a screen reader starts at the screen's heading, and is told of an error", async () => {
  renderScreen(
    <Screen title="Sign in">
      <TextField label="E-mail" error="Enter your e-mail address." />
    </Screen>,
  )
  await screen.findByText('Sign in')
  const [heading, event] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall ?? []
  expect(event).toBe('focus')
  expect(heading).toHaveProperty('props.children', 'Sign in')
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enter your e-mail address.', {
    queue: true,
  })
})

test("a finger's double tap acts once, but its quick tap on the next button counts", async () => {
  const pressed: string[] = []
  renderScreen(
    <>
      {['Left', 'Right'].map((label) => (
        <Button key={label} label={label} onPress={() => pressed.push(label)} />
      ))}
    </>,
  )
  async function tap(name: string, left: number, pageX: number, timeStamp: number) {
    const currentTarget = { getBoundingClientRect: () => ({ left, right: left + 99, top: 0, bottom: 44 }) }
    const event = { timeStamp, currentTarget, nativeEvent: { pageX, pageY: 20 } }
    await fireEventAsync.press(await screen.findByRole('button', { name }), event)
  }
  await tap('Left', 0, 95, 1000)
  await tap('Left', 0, 90, 1200)
  await tap('Right', 100, 105, 1400)
  await tap('Right', 100, 105, 2200)
  expect(pressed).toEqual(['Left', 'Right', 'Right'])
})
