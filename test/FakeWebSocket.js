/** Replaces the global WebSocket, so that no test opens a connection. Tests play the server's side. */
export class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  acceptConnection() {
    this.onopen?.();
    this.receiveMessage({type: 'ready'});
  }

  receiveMessage(message) {
    this.onmessage?.({data: JSON.stringify(message)});
  }

  closeFromServer(code) {
    this.isClosed = true;
    this.onclose?.({code});
  }
}
