import { combineDownloadStates } from './Download';

const DOWNLOADED = { status: 'downloaded', byteCount: 300 } as const;
const FAILED = { status: 'failed', failure: 'storage' } as const;

it('counts a group as downloaded when every lesson is, and adds the sizes', () => {
  expect(combineDownloadStates([DOWNLOADED, DOWNLOADED])).toEqual({ status: 'downloaded', byteCount: 600 });
});

it('does not count a group as downloaded while one lesson is missing', () => {
  expect(combineDownloadStates([DOWNLOADED, undefined])).toBeUndefined();
});

it('averages the progress of a group', () => {
  const states = [DOWNLOADED, { status: 'downloading', fraction: 0.5 }, { status: 'waiting' }] as const;

  expect(combineDownloadStates(states)).toEqual({ status: 'downloading', fraction: 0.5 });
});

it('reports a failure once the rest of the group has finished', () => {
  expect(combineDownloadStates([DOWNLOADED, FAILED])).toEqual(FAILED);
});
