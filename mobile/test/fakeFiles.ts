/** Stands in for expo-file-system: the phone's files, by URI. */
export const files = new Map<string, Uint8Array>()

class Entry {
  uri: string

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/')
  }

  private get contents() {
    return [...files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`))
  }

  get exists() {
    return this.contents.length > 0
  }

  create() {}
  write = (bytes: Uint8Array) => void files.set(this.uri, bytes)
  bytes = async () => files.get(this.uri)
  delete = () => this.contents.forEach((uri) => files.delete(uri))

  moveSync(target: Entry) {
    target.write(files.get(this.uri)!)
    this.delete()
  }
}

export const Paths = { document: new Entry('file:///documents'), cache: new Entry('file:///cache') }
export { Entry as Directory, Entry as File }
