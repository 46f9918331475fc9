import {useEffect, useEffectEvent, useRef} from 'react';
import {pageOf} from './Documents';

/** Enough for every dot of a page, when it is there to be zoomed into. */
const ENLARGED_WIDTH = 2000;
const WIDEST_PREVIEW = 600;
const FILL = {position: 'absolute', width: '100%', height: '100%'};

async function draw(canvas, uri, number, enlarged) {
  const width = enlarged
    ? ENLARGED_WIDTH
    : Math.min(window.innerWidth, WIDEST_PREVIEW) * Math.max(window.devicePixelRatio, 2);
  const page = await pageOf(uri, number);
  const viewport = page.getViewport({scale: width / page.getViewport({scale: 1}).width});
  Object.assign(canvas, {width: viewport.width, height: viewport.height});
  await page.render({canvasContext: canvas.getContext('2d'), viewport}).promise;
}

function PageCanvas({uri, page, enlarged, onDrawn, onError}) {
  const canvas = useRef(null);
  const drawn = useEffectEvent(() => onDrawn?.());
  const failed = useEffectEvent((error) => onError?.(error));
  useEffect(() => {
    let shown = true;
    draw(canvas.current, uri, page, enlarged).then(
      () => shown && drawn(),
      (error) => shown && failed(error),
    );
    return () => {
      shown = false;
    };
  }, [uri, page, enlarged]);
  return <canvas ref={canvas} style={FILL} />;
}

/** One page of a PDF from `createPdf`, as a still picture that fills a parent of the paper's shape. */
export function PdfPage(props) {
  // A canvas takes one drawing at a time, so each page gets a new one.
  return <PageCanvas key={`${props.uri} ${props.page}`} {...props} />;
}
