import type { Report } from '@tandem/domain/reports/report'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { summaryOf } from '@/features/conversation/describe'
import { MediaCard } from '@/features/media/MediaCard'
import { QuotedMessage } from '@/features/reports/components/QuotedMessage'

/** The attached messages. A gap is marked, so that two of them are not read as question and answer. */
export function Evidence({ report }: { report: Report }) {
  const { t } = useTranslation()
  const { messages } = report
  return (
    <Card title={t('staffReports.detail.messages')}>
      {messages.length === 0 && <Text tone="muted">{t('staffReports.detail.noMessages')}</Text>}
      {messages.map(({ seq, author, sentAt, body, correctionNote, media, card }, index) => (
        <Fragment key={seq}>
          {index > 0 && messages[index - 1]?.seq !== seq - 1 && (
            <Text variant="caption" tone="muted" className="text-center">
              {t('staffReports.detail.gap')}
            </Text>
          )}
          <View className={`flex-row rounded-lg bg-sunken px-3 py-2 ${author === 'reporter' ? 'ml-8' : 'mr-8'}`}>
            <QuotedMessage
              name={report[author].displayName}
              tone={author === 'reported' ? 'danger' : 'muted'}
              sentAt={sentAt}
              body={summaryOf({ body, ...card })}
              note={correctionNote}
            >
              {media && <MediaCard media={media} />}
            </QuotedMessage>
          </View>
        </Fragment>
      ))}
    </Card>
  )
}
