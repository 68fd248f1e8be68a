FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci
COPY tsconfig.json ./
COPY shared shared
COPY server server
COPY scripts/write-server-manifest.ts scripts/
RUN npm run build
# package.json also lists the app's dependencies, which the image does not need.
RUN npx tsx scripts/write-server-manifest.ts && mv dist/package.json . && npm prune --omit=dev

FROM node:24-bookworm-slim
ENV NODE_ENV=production PORT=3000 MEDIA_DIRECTORY=/data/media
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
COPY drizzle drizzle
RUN install -d -o node -g node /data/media

USER node
VOLUME /data/media
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "--input-type=module", "--eval", \
  "process.exitCode = (await fetch(`http://127.0.0.1:${process.env.PORT}/health`)).ok ? 0 : 1"]
# Node runs directly, so that it receives SIGTERM.
CMD ["node", "--enable-source-maps", "dist/server/index.mjs"]
