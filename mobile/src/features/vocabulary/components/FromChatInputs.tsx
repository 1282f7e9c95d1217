import { isUnspaced } from '@tandem/domain/notebook/words'
import { useTranslation } from 'react-i18next'
import { ChoiceChips } from '@/components/Chips'
import { useWide } from '@/hooks/useLook'
import type { WordFromChat } from '../useWordFromChat'
import { ListInputs, WordInputs } from './inputs'
import { WordPicker } from './WordPicker'

const NEW_LIST = 'new'

/** After a long press the word is known, and the sentence's words are offered only where no spaces part them. */
export function FromChatInputs({ wasHeld, ...word }: WordFromChat & { wasHeld: boolean }) {
  const { form, listForm, choice, lists, list, pickList, save } = word
  const { t } = useTranslation()
  const wide = useWide()
  const offersWords = choice.words.length > 0 && (!wasHeld || isUnspaced(choice.sentence))
  return (
    <>
      {offersWords && <WordPicker {...choice} />}
      <WordInputs
        control={form.control}
        listId={list?.id}
        focus={wide && wasHeld ? 'translation' : undefined}
        onSubmit={save}
      />
      {lists.length > 0 && (
        <ChoiceChips
          label={t('vocabulary.fromChat.list')}
          options={[
            ...lists.map(({ id, name }) => ({ value: id, label: name })),
            { value: NEW_LIST, label: t('vocabulary.list.new'), icon: 'plus' },
          ]}
          value={list?.id ?? NEW_LIST}
          onChange={pickList}
        />
      )}
      {!list && <ListInputs control={listForm.control} onSubmit={save} />}
    </>
  )
}
