// Has the page fetch and compile a lazy chunk beside the entry, rather than after it has run.
export default function preloadChunk(name) {
  let base;
  return {
    name: 'preload-chunk',
    apply: 'build',
    configResolved: config => {
      ({ base } = config);
    },
    transformIndexHtml(html, { bundle }) {
      const { fileName } = Object.values(bundle).find(
        file => file.type === 'chunk' && file.name === name,
      );
      return [
        {
          tag: 'link',
          attrs: {
            rel: 'modulepreload',
            crossorigin: true,
            href: base + fileName,
          },
          injectTo: 'head',
        },
      ];
    },
  };
}
