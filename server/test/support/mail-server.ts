import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. It offers no TLS. */
export async function startMailServer() {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, { envelope }, done) => {
      stream.toArray().then((chunks) => {
        const text = Buffer.concat(chunks).toString();
        mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), text });
        done();
      }, done);
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'food@example.com',
    },
    /** The reset codes that were mailed to an address, oldest first. */
    codesFor: (email) =>
      mails.filter(({ to }) => to === email).map(({ text }) => /password is (\w{8})/.exec(text)[1]),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
