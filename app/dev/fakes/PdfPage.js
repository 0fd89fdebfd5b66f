import { useEffect, useRef } from 'react';

const RENDER_SCALE = 2;

const getViewport = (page) => page.getViewport({ scale: RENDER_SCALE });

/** Draws `page` when it first scrolls into view. */
const PdfPage = ({ page }) => {
  const canvasRef = useRef(null);
  const { width, height } = getViewport(page);

  useEffect(() => {
    const canvas = canvasRef.current;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      page.render({ canvasContext: canvas.getContext('2d'), viewport: getViewport(page) }).promise.catch((error) => {
        if (error.name !== 'RenderingCancelledException') throw error;
      });
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page]);

  return <canvas ref={canvasRef} width={Math.floor(width)} height={Math.floor(height)} role="img" aria-label={`PDF page ${page.pageNumber}`} />;
};

export default PdfPage;
