import assert from 'node:assert/strict';
import { exportPhoneBundles, type PhoneBundle } from './phoneBundles';

const standInsOf = ({ sources }: PhoneBundle) =>
  sources.filter((source) => /^[\\/]?(dev|e2e|bench|tools)[\\/]/.test(source));

async function check(): Promise<void> {
  for (const bundle of await exportPhoneBundles('release')) {
    assert.deepEqual(
      standInsOf(bundle),
      [],
      `The ${bundle.platform} release holds development code.`,
    );
    console.log(
      `The ${bundle.platform} release holds ${bundle.sources.length} modules, none from dev/.`,
    );
  }
  // Shows both that `dev:phone` can be bundled and that the check above would see a stand-in.
  for (const bundle of await exportPhoneBundles('dev')) {
    assert.notDeepEqual(standInsOf(bundle), [], 'The check no longer recognises development code.');
  }
}

void check();
