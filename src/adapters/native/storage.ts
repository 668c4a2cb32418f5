import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { OpenStorage } from '../../ports/storage';

export const openStorage: OpenStorage = createAsyncStorage;
