// A phone's Image sends `source.headers`; a browser's cannot. The preview passes the token to its proxy in a cookie.
const COOKIE_NAME = 'foveaPreviewToken';
const COOKIE_PATTERN = new RegExp(`${COOKIE_NAME}=([^;]+)`);
const TOKEN_SECRET_NAME = 'token';

function writeCookie(token) {
  document.cookie = `${COOKIE_NAME}=${token ?? ''}; path=/api/; SameSite=Strict`;
}

/** Runs in the browser. */
function mirrorTokenToCookie(keychain) {
  const {setSecret} = keychain;
  keychain.getSecret(TOKEN_SECRET_NAME).then(writeCookie);
  keychain.setSecret = (name, value) =>
    setSecret(name, value).then(() => name === TOKEN_SECRET_NAME && writeCookie(value));
}

/** Runs in the preview's proxy. */
function authorizeImageRequest(proxyRequest, {headers}) {
  const token = headers.cookie?.match(COOKIE_PATTERN)?.[1];
  if (token && headers.accept?.startsWith('image/')) {
    proxyRequest.setHeader('Authorization', `Bearer ${token}`);
  }
}

module.exports = {authorizeImageRequest, mirrorTokenToCookie};
