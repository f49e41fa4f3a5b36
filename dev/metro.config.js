const { request } = require("node:http");

const { getDefaultConfig } = require("expo/metro-config");

// In production one origin serves the app and the API. Passing these on makes it so here too.
const FORWARDED = [
  [/^\/(auth|me|teams|feeds|avatars|health)([/?]|$)/, process.env.DEV_API_PORT],
  [/^\/dev\/(mailbox|push)/, process.env.DEV_TOOLS_PORT],
];

function forward(incoming, outgoing, port) {
  const { method, url: path, headers } = incoming;
  const onward = request({ host: "127.0.0.1", port, method, path, headers }, (reply) => {
    // Expo would otherwise compress the live stream, and hold its events back to do so.
    outgoing.writeHead(reply.statusCode, { ...reply.headers, "cache-control": "no-transform" });
    reply.on("error", () => outgoing.destroy()).pipe(outgoing);
  });
  onward.on("error", () => outgoing.destroy());
  outgoing.on("close", () => onward.destroy());
  incoming.pipe(onward);
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");
config.server.enhanceMiddleware = (bundler) => (incoming, outgoing, next) => {
  const [, port] = FORWARDED.find(([pattern]) => pattern.test(incoming.url)) ?? [];
  return port ? forward(incoming, outgoing, port) : bundler(incoming, outgoing, next);
};

module.exports = config;
