import type { Card } from '@mynah/shared';
import type supertest from 'supertest';
import { BEARER } from '../createTestTokens';

/** Pushes `cards`, and pulls the account's cards from the start. */
export function sendSync(client: supertest.Agent, token: string, cards: Card[] = []) {
  return client.post('/sync').auth(token, BEARER).send({ cursor: 0, cards });
}
