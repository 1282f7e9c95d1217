import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { Op, type Attributes, type Model, type ModelStatic, type WhereOptions } from 'sequelize'
import { z } from 'zod'

const Position = z.array(z.union([z.string().regex(/^[^\0\ud800-\udfff]*$/u), z.number(), z.boolean()]))
export type Position = z.infer<typeof Position>

/** The sort values of the last row of the page before. */
export function positionOf(cursor: string, length: number): Position {
  try {
    return Position.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw new Refusal('invalid', 'refusals.request.foreignCursor', { field: 'cursor' })
  }
}

/** Makes a page from up to `limit + 1` rows; the extra row shows that there are more. */
export function toPage<Row>(rows: Row[], limit: number, position: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit)
  const last = rows.length > limit ? items.at(-1) : undefined
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(position(last))).toString('base64url') : null }
}

type Direction = 'ASC' | 'DESC'

/** An order in which every column runs the same way. */
export const orderBy = <Column extends string>(direction: Direction, ...columns: Column[]) =>
  columns.map((column): [Column, Direction] => [column, direction])

interface Listing<Row extends Model> {
  where: WhereOptions<Attributes<Row>>
  /** Columns that are never null, ending in a unique one. */
  order: [keyof Attributes<Row> & string, Direction][]
}

/** Pages by position and not by offset, so that a list which changes meanwhile repeats and skips nothing. */
export async function findPage<Row extends Model>(
  table: ModelStatic<Row>,
  { where, order }: Listing<Row>,
  { cursor, limit }: PageRequest,
): Promise<Page<Row>> {
  const conditions: WhereOptions[] = [where]
  if (cursor) {
    const position = positionOf(cursor, order.length)
    const afterPosition = order.map(([name, direction], depth) => ({
      ...Object.fromEntries(order.slice(0, depth).map(([tied], index) => [tied, position[index]])),
      [name]: { [direction === 'ASC' ? Op.gt : Op.lt]: position[depth] },
    }))
    conditions.push({ [Op.or]: afterPosition })
  }
  const rows = await table.findAll({ where: { [Op.and]: conditions }, order, limit: limit + 1 })
  return toPage(rows, limit, (row) => order.map(([name]) => row.get(name)))
}
