export const LIMITS = {
  notes: 5000,
  pointNote: 500,
  name: 120,
  technique: 120,
  view: 30,
  pointsOnMap: 500,
  photosInSession: 20,
  oldPhotos: 300,
  followUpsInSession: 200,
  sessionsInRecord: 200,
  photosInRecord: 100,
  amount: 1_000_000,
  sourceImageMegabytes: 100,
  diaryJsonMegabytes: 128,
  backupPhotoMegabytes: 50,
  frequencyDays: 365,
  photoSide: 3000,
  thumbnailSide: 400,
} as const

export const MEGABYTE = 1024 * 1024
