import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { UserText } from '@/components/Text'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { useVoiceDraft } from '@/features/media/useVoiceDraft'
import { copyText } from '@/services/clipboard'

/** Replaces the composer once the tandem has ended, and offers any unsent draft for copying. */
export function EndedNotice({ tandemId }: { tandemId: string }) {
  const { t } = useTranslation()
  const { drafts } = useConversations()
  const draft = useDraft(tandemId).trim()
  const voice = useVoiceDraft(tandemId)
  return (
    <Banner tone="neutral" icon="lock" title={t('chat.ended.title')} message={t('chat.ended.message')}>
      {!!draft && (
        <>
          <UserText variant="small" tone="muted" numberOfLines={3}>
            {draft}
          </UserText>
          <View className="flex-row flex-wrap gap-2 pt-1">
            <Button small variant="outline" label={t('chat.ended.copyDraft')} onPress={() => copyText(draft)} />
            <Button
              small
              variant="ghost"
              tone="danger"
              label={t('chat.ended.discardDraft')}
              onPress={() => drafts.set(tandemId, '')}
            />
          </View>
        </>
      )}
      {voice.note && (
        <Button small variant="ghost" tone="danger" label={t('media.voice.discard')} onPress={voice.discard} />
      )}
    </Banner>
  )
}
