/**
 * The calls that a model's queries can make on its collection. Each joins the session's transaction,
 * if there is one, and there is no other way to the driver. Nothing is cast, since casting doubles
 * a query's cost: give real dates, and spell out `$set`.
 */
export class Table {
  #model;
  #session;

  constructor(model, session) {
    this.#model = model;
    this.#session = session;
  }

  #call(method, args, options) {
    return this.#model.collection[method](...args, { ...options, session: this.#session });
  }

  /** A record with its schema's defaults, not yet stored. */
  draft(fields) {
    return new this.#model(fields).toObject();
  }

  find(filter, options) {
    return this.#call('find', [filter], options).toArray();
  }

  findOne(filter, options) {
    return this.#call('findOne', [filter], options);
  }

  distinct(field, filter) {
    return this.#call('distinct', [field, filter]);
  }

  count(filter) {
    return this.#call('countDocuments', [filter]);
  }

  aggregate(pipeline) {
    return this.#call('aggregate', [pipeline]).toArray();
  }

  /** Stores a record, and returns it with its schema's defaults. */
  async insertOne(fields) {
    const record = this.draft(fields);
    await this.#call('insertOne', [record]);
    return record;
  }

  insertMany(records) {
    return this.#call('insertMany', [records]);
  }

  updateOne(filter, update, options) {
    return this.#call('updateOne', [filter, update], options);
  }

  updateMany(filter, update) {
    return this.#call('updateMany', [filter, update]);
  }

  /** Returns the record as it is afterwards, or null. */
  updateAndGet(filter, update, options) {
    return this.#call('findOneAndUpdate', [filter, update], {
      returnDocument: 'after',
      ...options,
    });
  }

  replaceOne(filter, record) {
    return this.#call('replaceOne', [filter, record]);
  }

  /** Says whether there was such a record. */
  async deleteOne(filter) {
    return (await this.#call('deleteOne', [filter])).deletedCount > 0;
  }

  deleteMany(filter) {
    return this.#call('deleteMany', [filter]);
  }

  async bulkWrite(writes) {
    if (writes.length > 0) await this.#call('bulkWrite', [writes]);
  }
}
