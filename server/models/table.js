/**
 * The calls that a model's queries can make on its collection. Each goes through the link, and so
 * joins its transaction if it has one, and there is no other way to the driver. Nothing is cast,
 * since casting doubles a query's cost: give real dates, and spell out `$set`.
 */
export class Table {
  #model;
  #collection;
  #link;

  constructor(model, link) {
    this.#model = model;
    this.#collection = model.collection.collection;
    this.#link = link;
  }

  #call(method, args, options) {
    return this.#link.call(this.#collection, method, args, options);
  }

  /** A record with its schema's defaults, not yet stored. */
  draft(fields) {
    return new this.#model(fields).toObject();
  }

  find(filter, options) {
    return this.#link.read({ collection: this.#collection, filter, options });
  }

  async findOne(filter, options) {
    const [record = null] = await this.find(filter, { limit: 1, ...options });
    return record;
  }

  aggregate(pipeline) {
    return this.#link.read({ collection: this.#collection, pipeline });
  }

  async count(filter) {
    const [counted] = await this.aggregate([{ $match: filter }, { $count: 'total' }]);
    return counted?.total ?? 0;
  }

  distinct(field, filter) {
    return this.#call('distinct', [field, filter]);
  }

  /** Returns the record as it is afterwards, or null. */
  updateAndGet(filter, update, options) {
    return this.#call('findOneAndUpdate', [filter, update], {
      returnDocument: 'after',
      ...options,
    });
  }

  /** Says how many records it changed. */
  async updateAndCount(filter, update) {
    return (await this.#call('updateMany', [filter, update])).modifiedCount;
  }

  /** Says whether there was such a record. */
  async deleteIfThere(filter) {
    return (await this.#call('deleteOne', [filter])).deletedCount > 0;
  }

  // The writes below have no answer, so a transaction sends them together.

  async bulkWrite(writes) {
    if (writes.length > 0) await this.#link.write(this.#collection, writes);
  }

  /** Stores a record, and returns it with its schema's defaults. */
  async insertOne(fields) {
    const record = this.draft(fields);
    await this.insertMany([record]);
    return record;
  }

  insertMany(records) {
    return this.bulkWrite(records.map((document) => ({ insertOne: { document } })));
  }

  updateOne(filter, update, options) {
    return this.bulkWrite([{ updateOne: { filter, update, ...options } }]);
  }

  updateMany(filter, update) {
    return this.bulkWrite([{ updateMany: { filter, update } }]);
  }

  replaceOne(filter, replacement) {
    return this.bulkWrite([{ replaceOne: { filter, replacement } }]);
  }

  deleteOne(filter) {
    return this.bulkWrite([{ deleteOne: { filter } }]);
  }

  deleteMany(filter) {
    return this.bulkWrite([{ deleteMany: { filter } }]);
  }
}
