import {useEffect, useEffectEvent, useRef} from 'react';
import {pageOf} from './Documents';

const WIDTH_PX = 1600;
const FILL = {position: 'absolute', width: '100%', height: '100%'};

async function draw(canvas, uri, number) {
  const page = await pageOf(uri, number);
  const viewport = page.getViewport({scale: WIDTH_PX / page.getViewport({scale: 1}).width});
  Object.assign(canvas, {width: viewport.width, height: viewport.height});
  await page.render({canvasContext: canvas.getContext('2d'), viewport}).promise;
}

function PageCanvas({uri, page, onDrawn, onError}) {
  const canvas = useRef(null);
  const drawn = useEffectEvent(() => onDrawn?.());
  const failed = useEffectEvent((error) => onError?.(error));
  useEffect(() => {
    let shown = true;
    draw(canvas.current, uri, page).then(
      () => shown && drawn(),
      (error) => shown && failed(error),
    );
    return () => {
      shown = false;
    };
  }, [uri, page]);
  return <canvas ref={canvas} style={FILL} />;
}

/** One page of a PDF from `createPdf`, as a still picture that fills a parent of the paper's shape. */
export function PdfPage(props) {
  // A canvas takes one drawing at a time, so each page gets a new one.
  return <PageCanvas key={`${props.uri} ${props.page}`} {...props} />;
}
