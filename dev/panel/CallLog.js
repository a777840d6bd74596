import { useEffect, useRef, useState } from 'react';

const MAX_ENTRY_COUNT = 200;

export const CallLog = ({ phone }) => {
  const logRef = useRef(null);
  const [entries, setEntries] = useState([]);

  useEffect(
    () =>
      phone?.callLog.subscribe(entry =>
        setEntries(previous => [...previous, entry].slice(-MAX_ENTRY_COUNT)),
      ),
    [phone],
  );

  useEffect(() => {
    logRef.current.scrollTop = logRef.current.scrollHeight;
  }, [entries]);

  return (
    <section className="log">
      <h2 id="log-title">What the phone did</h2>
      <div
        ref={logRef}
        role="log"
        aria-labelledby="log-title"
        aria-live="off"
        tabIndex={0}
      >
        {entries.length === 0 && (
          <p>Speech, announcements, dialled numbers and shares appear here.</p>
        )}
        {entries.map(({ id, kind, text, detail, fileUri }) => (
          <div key={id} className="entry">
            <b>{kind}</b>
            <span dir="auto">
              {text}{' '}
              {fileUri && (
                <a href={fileUri} target="_blank">
                  Open the file
                </a>
              )}
            </span>
            <small>{detail}</small>
          </div>
        ))}
      </div>
    </section>
  );
};
