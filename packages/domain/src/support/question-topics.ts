/** A learner who writes about one of these must not wait their turn. */
export const urgentTopics = ['safety', 'wellbeing'] as const
export type UrgentTopic = (typeof urgentTopics)[number]

/** What learners ask their coordinators about. */
export const questionTopics = [
  // Getting a partner
  'awaiting_approval',
  'no_partner',
  'own_partner',
  'placement',
  'complete_beginner',
  // The pair
  'partner_silent',
  'learner_silent',
  'no_shared_time',
  'level_gap',
  'cancellations',
  'change_partner',
  'tandem_ended',
  // Learning
  'first_meeting',
  'where_to_meet',
  'language_balance',
  'corrections',
  'nerves',
  'conversation_ideas',
  'exam',
  'skill_tips',
  // The programme
  'pause',
  'leaving',
  'credit',
  'technical',
  'privacy',
  'thanks',
  ...urgentTopics,
] as const
export type QuestionTopic = (typeof questionTopics)[number]

export const isUrgentTopic = (topic: string): topic is UrgentTopic => urgentTopics.some((urgent) => urgent === topic)
