// Even with --localhost, Expo probes the LAN gateway unless no interface exists.
require('node:os').networkInterfaces = () => ({});
