import { getFSInfo } from '@dr.pogodin/react-native-fs';

/** File systems start refusing writes while they still report some room. */
const NEARLY_NO_BYTES = 32 * 1024 * 1024;
const IOS_OUT_OF_SPACE = 'NSCocoaErrorDomain:640';

/** What a native module rejects with. It is not always an instance of Error. */
export interface NativeFailure {
  code?: string;
  message?: string;
}

/**
 * Whether a write failed for lack of room. Android says so. iOS mostly reports "no such file" or
 * no reason at all, so the free space has to tell.
 */
export async function isDiskFull({ code, message }: NativeFailure): Promise<boolean> {
  if (message?.includes('ENOSPC') || code === IOS_OUT_OF_SPACE) return true;
  return getFSInfo().then(
    ({ freeSpace }) => freeSpace < NEARLY_NO_BYTES,
    () => false,
  );
}
