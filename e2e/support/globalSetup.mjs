import {findControlUrl, refreshRunningStack} from './stackControl.mjs';
import {TestStack} from './TestStack.mjs';

function publishUrls({apiUrl, previewUrl}) {
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;
}

/** Reuses a running `npm run test:stack`, or starts a stack and returns its teardown. */
export default async function setUpStack() {
  const controlUrl = await findControlUrl();
  if (controlUrl) {
    publishUrls(await refreshRunningStack(controlUrl));
    return undefined;
  }
  const stack = new TestStack();
  try {
    publishUrls(await stack.refresh());
  } catch (error) {
    await stack.stop();
    throw error;
  }
  return () => stack.stop();
}
