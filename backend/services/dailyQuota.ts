export interface DailyQuota {
  /** Counts one request. Returns false if the current UTC day's quota is used up. */
  tryConsume(): boolean;
}

export function createDailyQuota(maxRequestCount: number): DailyQuota {
  let countedDate = '';
  let requestCount = 0;

  return {
    tryConsume() {
      const currentDate = new Date().toISOString().slice(0, 10);
      if (currentDate !== countedDate) {
        countedDate = currentDate;
        requestCount = 0;
      }
      requestCount += 1;
      return requestCount <= maxRequestCount;
    },
  };
}
