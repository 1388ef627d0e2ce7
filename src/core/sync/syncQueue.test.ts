import * as fc from 'fast-check';

import { getOperationKey, getOperationSessionId, type SyncOperation } from './syncOperation';
import {
  createSyncQueue,
  enqueueOperation,
  hasQueuedPrerequisite,
  MAX_OPERATION_COUNT,
  mergeQueues,
  removeOperation,
} from './syncQueue';

const RUN_OPTIONS = { seed: 20_270_108 };

/** Has only the fields that the queue reads. */
function createOperation(type: SyncOperation['type'], sessionId = 'a', index = 0) {
  const id = `${sessionId}${index}`;
  if (type === 'revokeShare') return { type, shareId: id };
  if (type === 'createShare') return { type, sessionId, shareId: id };
  return { type, sessionId, ...(type === 'reportAlarm' && { alarm: { id } }) } as SyncOperation;
}

function createQueue(operations: SyncOperation[], boatId = 'boat') {
  return operations.reduce(enqueueOperation, createSyncQueue(boatId));
}

const operationsArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom(
        'putSession',
        'reportAlarm',
        'endSession',
        'deleteSession',
        'createShare',
        'revokeShare',
      ),
      fc.constantFrom('a', 'b', 'c'),
      fc.nat(2),
    )
    .map((parameters) => createOperation(...parameters)),
  { maxLength: 30, size: 'max' },
);

test('a write that replaced one in flight stays queued when that one succeeds', () => {
  const [older, newer] = [createOperation('putSession'), createOperation('putSession')];

  const { operations } = removeOperation(createQueue([older, newer]), older);

  expect(operations).toHaveLength(1);
  expect(operations[0]).toBe(newer);
});

test('a revocation cancels the creation of its link, in either order', () => {
  const [creation, revocation] = [createOperation('createShare'), createOperation('revokeShare')];

  expect(createQueue([creation, revocation]).operations).toEqual([revocation]);
  expect(createQueue([revocation, creation]).operations).toEqual([revocation]);
});

test('a full queue drops its oldest alarm row and keeps a deletion', () => {
  const deletion = createOperation('deleteSession', 'b');
  const alarms = Array.from({ length: MAX_OPERATION_COUNT }, (_, index) =>
    createOperation('reportAlarm', 'a', index),
  );

  expect(createQueue([deletion, ...alarms]).operations).toEqual([deletion, ...alarms.slice(1)]);
});

test('writes queued during loading follow the stored ones', () => {
  const [stored, recent] = [createOperation('endSession'), createOperation('putSession', 'b')];

  expect(mergeQueues(createQueue([stored]), createQueue([recent])).operations).toEqual([
    stored,
    recent,
  ]);
});

test('stored writes for another boat are discarded', () => {
  const stored = createQueue([createOperation('putSession')], 'deleted boat');

  expect(mergeQueues(stored, createQueue([])).operations).toEqual([]);
});

test('no write of a session stays queued beside its deletion', () => {
  const deletion = createOperation('deleteSession');
  const property = fc.property(operationsArbitrary, operationsArbitrary, (before, after) => {
    const { operations } = createQueue([...before, deletion, ...after]);

    expect(operations.filter((queued) => getOperationSessionId(queued) === 'a')).toEqual([
      deletion,
    ]);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('each key is queued at most once', () => {
  const property = fc.property(operationsArbitrary, (operations) => {
    const keys = createQueue(operations).operations.map(getOperationKey);

    expect(new Set(keys).size).toBe(keys.length);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('prerequisites never deadlock the queue', () => {
  const property = fc.property(operationsArbitrary, (operations) => {
    let queue = createQueue(operations);
    for (let index = 0; index < operations.length; index++) {
      const next = queue.operations.find((queued) => !hasQueuedPrerequisite(queue, queued));
      if (next) queue = removeOperation(queue, next);
    }

    expect(queue.operations).toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});
