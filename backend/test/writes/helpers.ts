import { hasBody } from '@tandem/domain/api/declare'
import { API_PREFIX, routes } from '@tandem/domain/api/routes'
import { sequelize } from '../../src/lib/database/connection'
import { select } from '../../src/lib/database/sql'

/** One request as a program of someone else's would send it. */
export async function sendWithKey(serverUrl, { name, input, token, key }) {
  const route = routes[name]
  const path = route.path.replace(/:(\w+)/g, (_, field) => input[field])
  const { file, ...fields } = input
  const query = hasBody(route) ? '' : `?${new URLSearchParams(fields)}`
  const response = await fetch(serverUrl + API_PREFIX + path + query, {
    method: route.method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': file ? 'application/octet-stream' : 'application/json',
      'Idempotency-Key': key,
    },
    body: hasBody(route) ? JSON.stringify(input) : file,
  })
  return { status: response.status, body: await response.json() }
}

export async function everyTable() {
  const tables = {}
  for (const table of await sequelize.getQueryInterface().showAllTables()) {
    const name = typeof table === 'string' ? table : table['tableName']
    tables[name] = await select(`SELECT * FROM ${name}`)
  }
  return tables
}
