import { useEffect, useEffectEvent, useState } from 'react';

const FILL = { position: 'absolute', width: '100%', height: '100%' };
const BLURRED = { ...FILL, objectFit: 'cover', filter: 'blur(12px)' };

/** An <img> cannot send a header, so a photo that needs the token is fetched first. */
function useFetchedPhoto(uri, token, onError) {
  const [fetched, setFetched] = useState(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (!token) return undefined;
    const leaving = new AbortController();
    let blobUrl;
    fetch(uri, { headers: { Authorization: `Bearer ${token}` }, signal: leaving.signal })
      .then((response) => (response.ok ? response.blob() : Promise.reject(response)))
      .then((blob) => setFetched({ uri, blobUrl: (blobUrl = URL.createObjectURL(blob)) }))
      .catch(() => leaving.signal.aborted || fail());
    return () => {
      leaving.abort();
      URL.revokeObjectURL(blobUrl);
    };
  }, [uri, token]);

  return fetched?.uri === uri ? fetched.blobUrl : null;
}

export function PictureImage({ uri, blurUri, token, fit, label, onError }) {
  const fetched = useFetchedPhoto(uri, token, onError);
  const src = token ? fetched : uri;
  const [loaded, setLoaded] = useState(null);
  if (!src) return null;
  return (
    <>
      {blurUri && loaded !== src && <img src={blurUri} alt="" loading="lazy" style={BLURRED} />}
      <img
        key={src}
        src={src}
        alt={label}
        loading="lazy"
        onLoad={blurUri && (() => setLoaded(src))}
        onError={onError}
        style={{ ...FILL, objectFit: fit }}
      />
    </>
  );
}
