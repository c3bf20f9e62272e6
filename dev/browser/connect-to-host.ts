import { createRpcPeer } from '../rpc/rpc-peer';
import {
  HOST_SOCKET_PATH,
  SUPERSEDED_CLOSE_CODE,
  type HostMethods,
  type PageMethods,
} from '../rpc/rpc-protocol';
import { showSystemDialog } from './system-dialog';

async function showReloadDialog({ code }: CloseEvent): Promise<void> {
  const text =
    code === SUPERSEDED_CLOSE_CODE
      ? 'The app is now open in another tab. Reload to use it here.'
      : 'The dev host has stopped. Run "npm run dev", then reload.';
  await showSystemDialog('Disconnected', text, ['Reload']);
  location.reload();
}

/** `getPageMethods` is first called after this function has returned. */
export function connectToHost(getPageMethods: () => PageMethods): HostMethods {
  const webSocket = new WebSocket(`ws://${location.host}${HOST_SOCKET_PATH}`);
  const openPromise = new Promise((resolve) => webSocket.addEventListener('open', resolve));
  const peer = createRpcPeer<HostMethods>(async (frame) => {
    await openPromise;
    if (webSocket.readyState === WebSocket.OPEN) webSocket.send(frame);
  });
  webSocket.binaryType = 'arraybuffer';
  webSocket.addEventListener('message', ({ data }) => peer.receiveFrame(data, getPageMethods()));
  webSocket.addEventListener('close', showReloadDialog);
  return peer.remote;
}
