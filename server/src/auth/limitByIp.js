import ipaddr from 'ipaddr.js';

/** An IPv6 client controls a whole /64 network, so that counts as one. */
function getClientNetwork(ip) {
  if (!ipaddr.isValid(ip)) {
    // The socket has closed, or a proxy forwarded something else.
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}

/** @param {import('./rateLimits.js').RateLimiter} limiter */
export function limitByIp(limiter) {
  return async (request, response, next) => {
    await limiter.consume(getClientNetwork(request.ip));
    next();
  };
}
