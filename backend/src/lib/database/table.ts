import { randomUUID } from 'node:crypto'
import {
  DataTypes,
  Model,
  type Attributes,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  type Optional,
} from 'sequelize'
import { onEveryConnect, sequelize } from './connection'

/** How a column looks from JavaScript. Its SQL type, keys and indexes are in the migrations. */
class Column<Value, HasDefault extends boolean = false> {
  declare readonly types: { value: Value; hasDefault: HasDefault }

  constructor(readonly optionsFor: (name: string) => ModelAttributeColumnOptions) {}

  private with<Changed, Default extends boolean>(options: Partial<ModelAttributeColumnOptions>) {
    return new Column<Changed, Default>((name) => ({ ...this.optionsFor(name), ...options }))
  }

  nullable = () => this.with<Value | null, true>({ defaultValue: null })
  default = (defaultValue: Value | (() => Value)) => this.with<Value, true>({ defaultValue })
  key = () => this.with<Value, HasDefault>({ primaryKey: true })
}

const text = <Value extends string = string>() => new Column<Value>(() => ({ type: DataTypes.TEXT }))
const number = () => new Column<number>(() => ({ type: DataTypes.DOUBLE }))

export const column = {
  text,
  number,
  flag: () => new Column<boolean>(() => ({ type: DataTypes.BOOLEAN })),
  bytes: () => new Column<Buffer>(() => ({ type: DataTypes.BLOB })),
  /** Milliseconds since 1970. */
  instant: number,
  createdAt: () => number().default(() => Date.now()),
  id: () => text().default(randomUUID).key(),
  /** Kept as text, because the dialects' JSON types differ. It is never queried. */
  json: <Value>() =>
    new Column<Value>((name) => ({
      type: DataTypes.TEXT,
      get(this: Model) {
        const stored = this.getDataValue(name) as string | null | undefined
        return stored && JSON.parse(stored)
      },
      set(this: Model, value: unknown) {
        this.setDataValue(name, value === null ? null : JSON.stringify(value))
      },
    })),
}

type Columns = Record<string, Pick<Column<unknown, boolean>, 'types' | 'optionsFor'>>
type Values<Of extends Columns> = { [Name in keyof Of]: Of[Name]['types']['value'] }
type WithDefault<Of extends Columns> = {
  [Name in keyof Of]: Of[Name]['types']['hasDefault'] extends true ? Name : never
}[keyof Of]
type Row<Of extends Columns> = Model<Values<Of>, Optional<Values<Of>, WithDefault<Of>>> & Values<Of>

/** A row without its model around it: a JSON column holds its text. */
export type PlainRow<Of extends Model> = {
  [Name in keyof Attributes<Of>]: NonNullable<Attributes<Of>[Name]> extends object
    ? string | Extract<Attributes<Of>[Name], null>
    : Attributes<Of>[Name]
}

/** A Sequelize model whose types follow from its columns. */
export function defineTable<Of extends Columns>(tableName: string, columns: Of): ModelStatic<Row<Of>> {
  class Table extends Model {}
  onEveryConnect(() => {
    const attributes = Object.entries(columns).map(([name, { optionsFor }]) => [name, optionsFor(name)])
    Table.init(Object.fromEntries(attributes), { sequelize, tableName, modelName: tableName })
  })
  return Table as unknown as ModelStatic<Row<Of>>
}
