import {getBackoffDelay} from '../backoff';
import {REQUEST_TIMEOUT_MS} from '../httpClient';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MAX_RECONNECT_DELAY_MS = 30000;

function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Keeps a WebSocket to `/live` open until the returned function is called. `onReconnect` runs when the socket is ready
 * again after a gap in which events may have been missed.
 */
export function openLiveConnection({apiUrl, token, onChange, onReconnect, onUnauthorized}) {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let socket;
  let timer;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timer);
    Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
    socket.close();
  }

  function scheduleReconnect() {
    disconnect();
    timer = setTimeout(connect, getBackoffDelay(failureCount, MAX_RECONNECT_DELAY_MS));
    failureCount += 1;
  }

  function handleMessage({data}) {
    const message = parseMessage(data);
    if (message?.type === 'ready') {
      clearTimeout(timer);
      if (failureCount > 0) {
        onReconnect();
      }
      failureCount = 0;
    } else if (message?.type === 'changed') {
      onChange(message.resources);
    }
  }

  function handleClose({code}) {
    scheduleReconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized();
    }
  }

  function connect() {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    timer = setTimeout(scheduleReconnect, REQUEST_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}
