import assert from 'node:assert/strict';

/** Asserts that `response` has `status` and a body that holds `errorClass` and nothing else. */
export function assertErrorResponse(response, status, errorClass) {
  assert.deepEqual(
    { status: response.status, body: response.body },
    { status, body: { error: errorClass } },
  );
}
