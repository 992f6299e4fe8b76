export type ProblemCode =
  | "required"
  | "tooLong"
  | "amountNotANumber"
  | "amountNegative"
  | "amountZero"
  | "amountTooPrecise"
  | "amountTooLarge"
  | "amountAmbiguous"
  | "dateInvalid"
  | "timeInvalid"
  | "sessionInFuture"
  | "treatmentMissing"
  | "productMissing"
  | "mapTotalChanged"
  | "countUnanswered"
  | "recordGone"
  | "pointInvalid"
  | "tooManyPoints"
  | "tooManyPhotos"
  | "photosLeftOut"
  | "tooManyFollowUps"
  | "followUpDate"
  | "sessionAfterFollowUp"
  | "recordTooManySessions"
  | "recordTooManyPhotos"
  | "recordNotPrinted"
  | "printerSilent"
  | "treatmentNameTaken"
  | "backupNested"
  | "backupCompression"
  | "backupStale"
  | "backupPhotoTooLarge"
  | "photoInFuture"
  | "photoNotAdded"
  | "libraryDenied"
  | "notAnImage"
  | "imageFormat"
  | "imageTooLarge"
  | "newerDatabase"
  | "frequencyRange"
  | "nameTaken"
  | "unitFixed"
  | "purchasedQuantityNeeded"
  | "currencyInvalid"
  | "sketchConverted"
  | "photoFileMissing"
  | "notEnoughSpace"
  | "backupCutOff"
  | "backupNotZip"
  | "backupNoDiary"
  | "backupSeveralDiaries"
  | "passwordShort"
  | "passwordLong"
  | "passwordsDiffer"
  | "passwordWrong"
  | "backupDamaged"
  | "backupNotJson"
  | "backupNewer"
  | "backupInvalid"
  | "backupUnsafeName"
  | "backupEntryTooLarge"
  | "backupDuplicate"
  | "backupDangling"
  | "backupStock"
  | "offline"
  | "storeSlow"
  | "storeRefused"
  | "storeUnavailable"
  | "purchasePending"
  | "nothingToRestore"

/** Something that the user can put right. Its wording is in i18n. */
export interface Problem {
  code: ProblemCode
  values?: Record<string, string | number>
}

export type FieldProblems<Fields> = Partial<Record<keyof Fields, Problem>>

export type Checked<T> = { value: T; problem?: undefined } | { value?: undefined; problem: Problem }

export class Refusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code)
  }
}

export function refuseIf(problem: Problem | undefined): void {
  if (problem) throw new Refusal(problem)
}

export function accepted<T>(checked: Checked<T>): T {
  if (checked.problem) throw new Refusal(checked.problem)
  return checked.value
}

/** For a library that fails on a full disk without saying so. */
export const fullDisk = (): Error => new Error("The disk is full")
