import {
  FACT_LIMIT,
  FactFields,
  factsIn,
  noFact,
  universityFacts,
  type UniversityFact,
  type UniversityFacts,
} from '@tandem/domain/support/university-facts'
import { localeCodes } from '@tandem/i18n/locales'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Dialog } from '@/components/Dialog'
import { EditConflictDialog } from '@/components/EditConflictDialog'
import { FormDialog } from '@/components/FormDialog'
import { FormField } from '@/components/FormField'
import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { QueryState } from '@/components/QueryState'
import { Text } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { useEdit } from '@/hooks/useEdit'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { currentLocale } from '@/i18n'

const icons: Record<UniversityFact, IconName> = {
  credit: 'graduation-cap',
  meeting_places: 'location-dot',
  counselling_contact: 'life-ring',
  emergency_contact: 'phone',
}

interface FactEditorProps {
  fact: UniversityFact
  onSaved?: (facts: UniversityFacts) => void
  onClose: () => void
}

export function FactEditor({ fact, onSaved, onClose }: FactEditorProps) {
  const { t } = useTranslation()
  const saved = useRead('getUniversityFacts').data?.[fact]
  const form = useSchemaForm(FactFields, saved ?? noFact)
  const [isTranslating, setTranslating] = useState(false)
  const edit = useEdit('editUniversityFact', {
    form,
    saved,
    toInput: (changes) => ({ ...changes, fact }),
    onSuccess(facts) {
      onClose()
      onSaved?.(facts)
    },
  })
  const field = { control: form.control, multiline: true, numberOfLines: 3, limit: FACT_LIMIT }
  const versions = localeCodes.map((name) => ({ name, label: t('drafting.facts.version', { language: name }) }))
  const main = { name: 'text', label: t('drafting.facts.text') } as const

  return (
    <FormDialog
      title={t(`drafting.facts.names.${fact}`)}
      submitLabel={t('common.save')}
      submitting={edit.isPending}
      error={form.formError}
      hasUnsavedText={form.formState.isDirty}
      onSubmit={edit.submit}
      onClose={onClose}
    >
      <FormField {...field} {...main} hint={t(`drafting.facts.hints.${fact}`)} />
      {isTranslating || localeCodes.some((locale) => saved?.[locale]) ? (
        versions.map((version) => <FormField key={version.name} {...field} {...version} />)
      ) : (
        <Button
          variant="ghost"
          icon="plus"
          label={t('drafting.facts.translate')}
          onPress={() => setTranslating(true)}
        />
      )}
      <EditConflictDialog
        conflict={edit.conflict}
        fields={Object.fromEntries([main, ...versions].map(({ name, label }) => [name, { label }]))}
      />
    </FormDialog>
  )
}

export function UniversityFactsDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const facts = useRead('getUniversityFacts')
  const [editing, setEditing] = useState<UniversityFact>()
  if (editing) return <FactEditor fact={editing} onClose={() => setEditing(undefined)} />

  const texts = facts.data && factsIn(facts.data, currentLocale())
  return (
    <Dialog visible title={t('drafting.facts.title')} onClose={onClose}>
      <Text tone="muted">{t('drafting.facts.hint')}</Text>
      <QueryState query={facts}>
        {() => (
          <Card flush>
            {universityFacts.map((fact) => (
              <ListRow
                key={fact}
                icon={icons[fact]}
                tone={texts?.[fact] ? 'info' : 'warning'}
                title={t(`drafting.facts.names.${fact}`)}
                subtitle={texts?.[fact] ?? t('drafting.facts.missing')}
                onPress={() => setEditing(fact)}
              />
            ))}
          </Card>
        )}
      </QueryState>
    </Dialog>
  )
}
