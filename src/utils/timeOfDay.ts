interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Uses only `Intl.DateTimeFormat`, because time zone libraries need polyfills on Hermes. */
export function createTimeOfDayConverter(
  timeZone: string,
): (timestamp: string | number) => TimeOfDay {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  return (timestamp) => {
    const [hour, minute] = format.format(new Date(timestamp)).split(/\D+/).map(Number);
    // With `hour12: false`, some engines format midnight as 24.
    return { hour: hour % 24, minute };
  };
}
