// Browsers on phones show no PDF inside a page, so PDF.js draws it. It loads with the first PDF.
import workerSrc from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg_nowasm_fallback.js?url';
import { useEffect, useRef, useState } from 'react';
import {
  unstable_createElement as createElement,
  StyleSheet,
  View,
} from 'react-native';
import { useWidth } from '../Layout/Layout';
import List from '../List/List';

async function openPdf(url) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.min.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerSrc;
  // The security policy allows neither eval nor WebAssembly.
  const pdf = await pdfjs.getDocument({
    url,
    isEvalSupported: false,
    useWasm: false,
    // The folder of its decoders, the plain JavaScript one included.
    wasmUrl: new URL('.', new URL(jpeg2000Decoder, window.location)).href,
  }).promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
  return { pdf, pages };
}

function Page({ page, width, label, onError }) {
  const canvas = useRef(null);
  const size = page.getViewport({ scale: 1 });
  const scale = width / size.width;
  useEffect(() => {
    const viewport = page.getViewport({
      scale: scale * window.devicePixelRatio,
    });
    canvas.current.width = viewport.width;
    canvas.current.height = viewport.height;
    const drawing = page.render({ canvas: canvas.current, viewport });
    drawing.promise.catch(
      error => error.name !== 'RenderingCancelledException' && onError(error),
    );
    return () => drawing.cancel();
  }, [page, scale, onError]);
  return createElement('canvas', {
    ref: canvas,
    role: 'img',
    'aria-label': `${label}, page ${page.pageNumber}`,
    style: { width, height: size.height * scale },
  });
}

export default function PdfView({ uri, label, onLoad, onError }) {
  const [pages, setPages] = useState([]);
  const [width, onLayout] = useWidth();

  useEffect(() => {
    const opening = openPdf(uri);
    opening.then(opened => {
      setPages(opened.pages);
      onLoad();
    }, onError);
    return () => {
      opening.then(({ pdf }) => pdf.destroy(), onError);
    };
  }, [uri, onLoad, onError]);

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <List
        data={width ? pages : []}
        tabIndex={0}
        keyOf={page => page.pageNumber}
        renderItem={page => <Page {...{ page, width, label, onError }} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, width: '100%', maxWidth: 1200, alignSelf: 'center' },
});
