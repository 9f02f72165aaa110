import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toIsoString } from '../common';
import { findCheckInViolation, formatDistance, isFixCurrent, isTrackPointDue } from './location';
import { isOrderOverdue } from './orders';
import { EMPTY_TRACK, extendTrack, getTrackDurationMs } from './track';

function createPoint(seconds, northM, accuracyM = 5) {
  const atMs = seconds * 1000;
  return { atMs, at: toIsoString(atMs), lat: northM / 111_319.49, lng: 10, accuracyM };
}

const buildTrack = (rows) =>
  extendTrack(
    EMPTY_TRACK,
    rows.map((row) => createPoint(...row)),
  );
const listOffsetsM = ({ segments }) =>
  segments.map((segment) => segment.map(([lat]) => Math.round(lat * 111_319.49)));

describe('check-in', () => {
  test.each([
    [100, 50, null],
    [0, 0, null],
    [101, 5, 'DISTANCE_EXCEEDED'],
    [10, 50.1, 'ACCURACY_INSUFFICIENT'],
  ])('%d m away with %d m accuracy yields %s', (distanceM, accuracyM, expected) => {
    expect(findCheckInViolation(distanceM, accuracyM)).toBe(expected);
  });

  test('a fix is current for 30 s', () => {
    expect([30_000, 30_001].map((nowMs) => isFixCurrent(createPoint(0, 0), nowMs))).toEqual([true, false]);
  });
});

describe('recording', () => {
  function listRecordedSeconds(durationSeconds, getFix) {
    const points = [];
    for (let seconds = 0; seconds <= durationSeconds; seconds++) {
      const atMs = seconds * 1000;
      if (isTrackPointDue(points.at(-1) ?? null, getFix(seconds), atMs))
        points.push({ ...getFix(seconds), atMs });
    }
    return points.map(({ atMs }) => atMs / 1000);
  }

  test('standing still for 60 s records a point every 15 s', () => {
    expect(listRecordedSeconds(60, (seconds) => createPoint(seconds, 0))).toEqual([0, 15, 30, 45, 60]);
  });

  test('25 m in 5 s records a new point', () => {
    expect(listRecordedSeconds(5, (seconds) => createPoint(seconds, seconds * 5))).toEqual([0, 4]);
  });

  test('nothing is recorded from a stale fix', () => {
    expect(listRecordedSeconds(90, () => createPoint(0, 0))).toEqual([0, 15, 30]);
  });
});

describe('extendTrack', () => {
  // prettier-ignore
  test.each([
    ['a point 10 km away after 15 s', [[0, 0], [15, 10_000], [30, 40], [45, 60]], [[0, 40, 60]], 60],
    ['an outlier at the end', [[0, 0], [15, 30], [30, 10_000]], [[0, 30]], 30],
    ['an outlier at the start', [[0, 10_000], [15, 0], [30, 20], [45, 40]], [[0, 20, 40]], 40],
    ['an outlier after a gap', [[0, 0], [9, 20], [900, 9000], [901, 500], [902, 520], [903, 540]], [[0, 20], [500, 520, 540]], 540],
    ['an inaccurate point', [[0, 0], [15, 600, 500], [30, 40]], [[0, 40]], 40],
    ['stationary drift', [[0, 0], [15, 4], [30, -3], [45, 2], [60, 25]], [[0, 25]], 25],
  ])('does not draw %s', (_name, rows, expectedOffsetsM, expectedLengthM) => {
    const track = buildTrack(rows);
    expect(listOffsetsM(track)).toEqual(expectedOffsetsM);
    expect(track.lengthM).toBe(expectedLengthM);
  });

  test('the duration includes time spent standing still', () => {
    expect(
      getTrackDurationMs(
        buildTrack([
          [0, 0],
          [15, 30],
          [30, 31],
        ]),
      ),
    ).toBe(30_000);
  });

  test('extending in two parts equals building at once, and mutates nothing', () => {
    const stepArbitrary = fc.tuple(
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: -60, max: 60 }),
      fc.nat(120),
    );
    fc.assert(
      fc.property(
        fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
        fc.nat(40),
        (steps, splitIndex) => {
          let [seconds, northM] = [0, 0];
          const points = steps.map((step) => createPoint((seconds += step[0]), (northM += step[1]), step[2]));
          const firstPart = extendTrack(EMPTY_TRACK, points.slice(0, splitIndex));
          const snapshot = structuredClone(firstPart);
          expect(extendTrack(firstPart, points)).toEqual(extendTrack(EMPTY_TRACK, points));
          expect(firstPart).toEqual(snapshot);
        },
      ),
      { seed: 6 },
    );
  });
});

test('only an open order is overdue', () => {
  const statuses = ['assigned', 'accepted', 'submitted', 'cancelled'];
  const listOverdue = (nowMs) =>
    statuses.filter((status) => isOrderOverdue({ status, dueAt: toIsoString(5) }, nowMs));
  expect([listOverdue(5), listOverdue(6)]).toEqual([[], ['assigned', 'accepted']]);
});

test('distances switch to kilometres at 1,000 m', () => {
  expect([0, 999, 1000, 6449].map(formatDistance)).toEqual([
    '0\u00A0m',
    '999\u00A0m',
    '1.0\u00A0km',
    '6.4\u00A0km',
  ]);
});
