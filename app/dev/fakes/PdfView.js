import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useState } from 'react';
import { readBlob } from './blobStorage';
import PdfPage from './PdfPage';

GlobalWorkerOptions.workerSrc = workerUrl;

/** Returns the pages of the PDF at `path`. They are released when `signal` aborts. */
const loadPages = async (path, signal) => {
  const data = await (await readBlob(path)).arrayBuffer();
  signal.throwIfAborted();
  const loadingTask = getDocument({ data });
  signal.addEventListener('abort', () => loadingTask.destroy());
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
};

const PdfView = ({ path, onPageChange, onError }) => {
  const [pages, setPages] = useState([]);
  const [isZoomed, setIsZoomed] = useState(false);

  const handleLoad = useEffectEvent((loadedPages) => {
    setPages(loadedPages);
    onPageChange({ page: 1, pageCount: loadedPages.length });
  });
  const handleError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    const controller = new AbortController();
    loadPages(path, controller.signal).then(
      (loadedPages) => handleLoad(loadedPages),
      (error) => {
        if (!controller.signal.aborted) handleError(error);
      }
    );
    return () => controller.abort();
  }, [path]);

  const handleScroll = ({ currentTarget: { scrollTop, scrollHeight, clientHeight } }) => {
    const scrolledFraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange({ page: 1 + Math.round(scrolledFraction * (pages.length - 1)), pageCount: pages.length });
  };

  return (
    <div className="pdf-view" data-zoomed={isZoomed} onScroll={handleScroll} onDoubleClick={() => setIsZoomed(!isZoomed)}>
      {pages.map((page) => (
        <PdfPage key={page.pageNumber} page={page} />
      ))}
    </div>
  );
};

export default PdfView;
