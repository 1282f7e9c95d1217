import type { Page, PageRequest } from '@tandem/domain/common/paging'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { byId } from '../../lib/collections'
import { findPage } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { TandemRow } from '../../models/tandem'
import { UniversityRow } from '../../models/university'
import { UserRow } from '../../models/user'
import { loadProfiles } from '../profiles/profiles'
import { toUniversity } from '../universities/universities'
import { partsOf, requireOwnTandem, withLearner } from './members'

async function seenBy(learnerId: string, tandems: TandemRow[]): Promise<MyTandem[]> {
  const partnerIds = tandems.map((tandem) => partsOf(tandem, learnerId).partnerId)
  const partners = await UserRow.findAll({ where: { id: partnerIds } })
  const universities = byId(
    await UniversityRow.findAll({ where: { id: partners.map(({ universityId }) => universityId) } }),
  )
  const profiles = await loadProfiles(partnerIds)
  const partnersById = byId(partners)

  return tandems.map((tandem) => {
    const { partnerId, learning, teaching } = partsOf(tandem, learnerId)
    const { displayName, status, universityId } = partnersById.get(partnerId)!
    return {
      id: tandem.id,
      status: tandem.status,
      mode: tandem.mode,
      learning,
      teaching,
      startedAt: toInstant(tandem.createdAt),
      endedAt: toInstant(tandem.endedAt),
      partner: {
        id: partnerId,
        displayName,
        university: status === 'deleted' ? null : toUniversity(universities.get(universityId)!),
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
      where: withLearner(learnerId),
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
