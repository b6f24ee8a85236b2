/** A zone where it is about noon on today's UTC date, since ticking a morning dose at night asks a question. */
exports.middayZone = () => {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
};
