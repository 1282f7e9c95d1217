import type { Draft } from '@tandem/domain/support/advice'
import type { ThreadDetail } from '@tandem/domain/support/contract'
import { fillPlaceholders } from '@tandem/domain/support/placeholders'
import { isUniversityFact } from '@tandem/domain/support/university-facts'
import type { Locale } from '@tandem/i18n/locales'
import { useEffect, useEffectEvent, useState } from 'react'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { i18n } from '@/i18n'
import { confirm } from '@/stores/confirm'
import type { useComposerMode } from './useComposerMode'

interface Choice {
  /** Unset for a text that is no draft, such as a saved reply from its own list. */
  draft?: Draft
  locale: Locale
  isSent?: boolean
}

/** Taking a draft's step changes its variant, and with that its id. */
function latestVersionOf(draft: Draft, offered: Draft[]): Draft {
  const isSuccessor = ({ kind, language }: Draft) => draft.step && kind === draft.kind && language === draft.language
  return offered.find(({ id }) => id === draft.id) ?? offered.find(isSuccessor) ?? draft
}

/** The draft from which the reply was made. Until it is edited, its text follows its language and the facts. */
export function usePickedDraft(detail: ThreadDetail, { addToReply, revise }: ReturnType<typeof useComposerMode>) {
  const learnerId = detail.thread.learner.id
  const { drafts: unsent } = useConversations()
  const reply = useDraft(learnerId)
  const [made, setChoice] = useState<Choice>()
  const offered = [...detail.drafts, ...detail.urgentDrafts]
  // A reply also holds a draft that was not picked here: from Needs attention, or from before a reload.
  const found = offered.find(({ body }) => reply.includes(body))
  const choice: Choice = made ?? { draft: found, locale: (found ?? detail.context).locale }
  const { locale, isSent = false } = choice
  const draft = choice.draft && latestVersionOf(choice.draft, offered)

  function textIn(wanted: Locale): string | undefined {
    const body = draft?.bodies[wanted]
    const values = Object.entries(detail.placeholdersByLanguage[0]?.valuesIn[wanted] ?? {})
    return body && fillPlaceholders(body, Object.fromEntries(values.filter(([name]) => isUniversityFact(name))))
  }

  const text = isSent ? undefined : textIn(locale)
  const follow = useEffectEvent(revise)
  useEffect(() => {
    if (text) follow(text)
  }, [text])

  // A draft that was sent is remembered for its step.
  useEffect(
    () => unsent.store.subscribe((all) => all[learnerId] || setChoice((last) => (last?.isSent ? last : undefined))),
    [unsent, learnerId],
  )

  const isEdited = text !== undefined && !reply.includes(text)

  async function switchTo(language: Locale) {
    if (language === locale) return
    if (isEdited) {
      const question = { title: i18n.t('drafting.replaceTitle'), message: i18n.t('drafting.replaceHint', { language }) }
      if (!(await confirm({ ...question, confirmLabel: i18n.t('drafting.replace'), destructive: true }))) return
      unsent.set(learnerId, textIn(language)!)
    }
    setChoice({ draft, locale: language })
  }

  return {
    draft,
    locale: isSent ? detail.context.locale : locale,
    isSent,
    isEdited,
    textIn,
    switchTo,
    pick(picked: Draft) {
      addToReply(picked.body)
      setChoice({ draft: picked, locale: picked.locale })
    },
    pickText(body: string, writtenIn: Locale) {
      addToReply(body)
      setChoice({ locale: writtenIn })
    },
    markSent: () => setChoice({ draft, locale, isSent: true }),
  }
}
export type PickedDraft = ReturnType<typeof usePickedDraft>
