import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. It offers TLS if given `tls`. */
export async function startMailServer(tls?: { key: Buffer; cert: Buffer; secure: boolean }) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    ...(tls ?? { disabledCommands: ['STARTTLS'] }),
    onData: (stream, { envelope, secure }, done) => {
      stream.toArray().then((chunks) => {
        const text = Buffer.concat(chunks).toString();
        mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), text, secure });
        done();
      }, done);
    },
  });
  // A client that distrusts the certificate hangs up.
  smtp.on('error', () => undefined);
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'food@example.com',
    },
    mails,
    /** The codes that were mailed to an address, oldest first. */
    codesFor: (email) =>
      mails
        .filter(({ to }) => to === email)
        .flatMap(({ text }) => / is ([A-Z\d]{8})\./.exec(text)?.[1] ?? []),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
