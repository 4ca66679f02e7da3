# The push gateway. See "Push gateway" in docs/deployment.md.
name: clubroom-gateway

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    # Port 80 serves only the certificate authority's challenge.
    ports: ['80:80', '443:443']
    environment:
      GATEWAY_HOST: ${GATEWAY_HOST:?}
      PUSH_GATEWAY_TOKEN: ${PUSH_GATEWAY_TOKEN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  # Publishes no port, because gorush accepts every caller.
  gorush:
    image: appleboy/gorush:1.23.0
    restart: unless-stopped
    command: ['--config', '/etc/gorush/config.yml']
    environment:
      GORUSH_IOS_KEY_ID: ${APNS_KEY_ID:?}
      GORUSH_IOS_TEAM_ID: ${APPLE_TEAM_ID:?}
      GORUSH_IOS_PRODUCTION: ${APNS_PRODUCTION:-true}
    volumes:
      - ./gorush.yml:/etc/gorush/config.yml:ro
      - ./keys:/keys:ro

volumes:
  certificates:
