import { fillPlaceholders, findGaps, gapMessage } from '@tandem/domain/support/placeholders'
import {
  factsIn,
  isUniversityFact,
  type UniversityFact,
  type UniversityFacts,
} from '@tandem/domain/support/university-facts'
import type { Locale } from '@tandem/i18n/locales'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { placeholderName } from '@/components/PlaceholderField'
import { TagRow } from '@/components/Tag'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { inWords } from '@/i18n/format'
import { FactEditor } from '../replies/UniversityFactsDialog'

/** Names the gaps in a reply. One for a university's fact can be filled, and saved for later drafts, from here. */
export function GapNotice({ learnerId, locale }: { learnerId: string; locale: Locale }) {
  const { t } = useTranslation()
  const { drafts } = useConversations()
  const reply = useDraft(learnerId)
  const [entering, setEntering] = useState<UniversityFact>()
  const missing = findGaps(reply).filter(isUniversityFact)
  const fill = (facts: UniversityFacts) =>
    drafts.set(learnerId, fillPlaceholders(drafts.get(learnerId), factsIn(facts, locale)))

  return (
    <>
      <Banner tone="danger" message={inWords(gapMessage(reply))}>
        {missing.length > 0 && (
          <TagRow>
            {missing.map((fact) => (
              <Button
                key={fact}
                variant="outline"
                label={t('drafting.facts.enter', { name: placeholderName(fact) })}
                onPress={() => setEntering(fact)}
              />
            ))}
          </TagRow>
        )}
      </Banner>
      {entering && <FactEditor fact={entering} onSaved={fill} onClose={() => setEntering(undefined)} />}
    </>
  )
}
