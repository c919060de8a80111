import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiErrorSchema } from '@foyer/core';
import { INSTITUTIONS_BY_ADAPTER, startTestStack } from '../support/test-stack';

const INVALID_REQUESTS = [
  ['no search parameter', '/residents', 400],
  ['an empty number', '/residents?studentNumber=', 400],
  ['a number with markup', '/residents?studentNumber=1%3C/ID1%3E', 400],
  ['a number with a line break', '/residents?studentNumber=1%0A', 400],
  ['a repeated number', '/residents?studentNumber=1&studentNumber=2', 400],
  ['a 33-digit number', `/residents?studentNumber=${'1'.repeat(33)}`, 400],
  ['a one-letter name', '/residents?name=a', 400],
  ['an oversized name', `/residents?name=${'a'.repeat(101)}`, 400],
  ['an oversized limit', '/residents?name=Ortiz&limit=51', 400],
  ['a malformed variant', '/residents?name=Ortiz&variant=ortiz', 400],
  ['an oversized URL', `/residents?name=${'a'.repeat(20_000)}`, 431],
  ['..%2F in an entryId', '/residents/..%2Fdelete%2FEntry%2F1', 400],
  ['..%2F in a photo ID', '/photos/1%2F..%2F..%2Fdelete', 400],
  ['..%2F in a building ID', '/buildings/..%2F/rooms', 400],
  ['..%5C in a room ID', '/rooms/..%5C1/occupants', 400],
  ['a query string in an ID', '/residents/1%3Flimit=1', 400],
  ['a NUL in an ID', '/residents/1%00', 400],
  ['invalid percent-encoding', '/residents/Ortiz%E0%A4%A', 400],
  ['an oversized ID', `/residents/${'1'.repeat(200)}`, 400],
  ['an unknown photo size', '/photos/1?size=9000', 400],
];

const stack = await startTestStack();
const { anonymousClient } = stack;

for (const { adapter, institutionId } of INSTITUTIONS_BY_ADAPTER) {
  for (const [description, path, expectedStatus] of INVALID_REQUESTS) {
    test(`${adapter}: refuses ${description} before any housing request`, async () => {
      const director = await stack.signIn('director', institutionId);
      const housingRequests = stack.recordHousingRequests();

      const { status } = await director.get(path);

      assert.equal(status, expectedStatus);
      assert.deepEqual(housingRequests, []);
    });
  }
}

for (const [description, requestBody, expectedMessage] of [
  ['no body', undefined, /expected object/],
  ['malformed JSON', '{"code": Ortiz', /malformed/],
  [
    'an oversized body',
    JSON.stringify({ code: 'a'.repeat(5000) }),
    /too large/,
  ],
  ['a missing field', '{"institutionId":"alder","code":"a"}', /codeVerifier/],
]) {
  test(`refuses a session request with ${description}`, async () => {
    const { status, body } = await anonymousClient.post(
      '/auth/session',
      requestBody,
    );

    assert.equal(status, 400);
    assert.match(apiErrorSchema.parse(body).error.message, expectedMessage);
  });
}

test('shows an error page for a sign-in without codeChallenge', async () => {
  const { status, body } = await anonymousClient.get(
    `/auth/authorize/alder?state=${'s'.repeat(16)}`,
  );

  assert.equal(status, 400);
  assert.match(body, /sign in again from the app/);
});

test('answers an unknown route with a JSON error', async () => {
  const { body } = await anonymousClient.get('/students/0012345');

  assert.equal(apiErrorSchema.parse(body).error.code, 'not_found');
});
