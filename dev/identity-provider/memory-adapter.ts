import type { Adapter, AdapterPayload } from 'oidc-provider';

/**
 * Stores one oidc-provider model. The library's own memory adapter keeps 1,000
 * entries, which evicts live tokens when a load test signs in many users.
 */
export class MemoryAdapter implements Adapter {
  private readonly payloads = new Map<string, AdapterPayload>();

  async upsert(id: string, payload: AdapterPayload) {
    this.payloads.set(id, payload);
  }

  async find(id: string) {
    return this.payloads.get(id);
  }

  async findByUid(uid: string) {
    return [...this.payloads.values()].find(payload => payload.uid === uid);
  }

  async findByUserCode(userCode: string) {
    return [...this.payloads.values()].find(
      payload => payload.userCode === userCode,
    );
  }

  async consume(id: string) {
    const consumed = Math.floor(Date.now() / 1000);
    this.payloads.set(id, { ...this.payloads.get(id), consumed });
  }

  async destroy(id: string) {
    this.payloads.delete(id);
  }

  async revokeByGrantId(grantId: string) {
    for (const [id, payload] of this.payloads) {
      if (payload.grantId === grantId) {
        this.payloads.delete(id);
      }
    }
  }
}
