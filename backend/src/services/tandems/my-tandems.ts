import type { Page, PageRequest } from '@tandem/domain/common/paging'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { findPage } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { whereEitherLearner } from '../../models/pair'
import { TandemRow } from '../../models/tandem'
import { requireOwnTandem, tandemSeenBy } from '../partners/find-tandems'
import { loadOwnBlocks, loadPartners } from '../partners/views'
import { loadProfiles } from '../profiles/profiles'
import { loadUniversities } from '../universities/universities'

async function seenBy(learnerId: string, tandems: TandemRow[]): Promise<MyTandem[]> {
  const partnerIn = await loadPartners(tandems.map(({ id }) => id))
  const partners = tandems.map(({ id }) => partnerIn(id, learnerId))
  const universities = await loadUniversities(partners.flatMap(({ universityId }) => universityId ?? []))
  const profiles = await loadProfiles(partners.map(({ id }) => id))
  const blockOf = await loadOwnBlocks(learnerId)

  return tandems.map((tandem) => {
    const { learning, teaching } = tandemSeenBy(tandem, learnerId)
    const partner = partnerIn(tandem.id, learnerId)
    const { id: partnerId, displayName, universityId } = partner
    return {
      id: tandem.id,
      status: tandem.status,
      mode: tandem.mode,
      learning,
      teaching,
      startedAt: toInstant(tandem.createdAt),
      endedAt: toInstant(tandem.endedAt),
      ownBlock: blockOf(partner),
      partner: {
        id: partnerId,
        displayName,
        university: universityId ? universities.get(universityId)! : null,
        // A former partner must not follow someone's free time and bio.
        profile: (tandem.status === 'active' && profiles.get(partnerId)) || null,
      },
    }
  })
}

export async function listMyTandems(learnerId: string, request: PageRequest): Promise<Page<MyTandem>> {
  const page = await findPage(
    TandemRow,
    {
      where: whereEitherLearner(learnerId),
      order: [
        ['status', 'ASC'],
        ['createdAt', 'DESC'],
        ['id', 'DESC'],
      ],
    },
    request,
  )
  return { ...page, items: await seenBy(learnerId, page.items) }
}

export async function getMyTandem(learnerId: string, tandemId: string): Promise<MyTandem> {
  const [tandem] = await seenBy(learnerId, [await requireOwnTandem(learnerId, tandemId)])
  return tandem!
}
