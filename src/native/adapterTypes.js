/**
 * The interface between the app and the phone. `createNativeAdapters` implements it; the preview
 * and the tests hand in stand-ins with exactly the same members.
 *
 * Every `path` is absolute and has no `file://` scheme. Every `lang` is a two-letter ISO 639-1
 * code. Every `subscribe` returns a function that removes the listener. Adapters apply no
 * timeouts: their callers do.
 *
 * @typedef {object} Adapters
 * @property {AppLifecycle} appLifecycle
 * @property {Camera} camera
 * @property {CameraShortcut} cameraShortcut
 * @property {DeviceLocale} deviceLocale
 * @property {FileSystem} fileSystem
 * @property {Haptics} haptics
 * @property {ImagePicker} imagePicker
 * @property {ImageResizer} imageResizer
 * @property {KeepAwake} keepAwake
 * @property {KeyValueStore} keyValueStore
 * @property {Linking} linking
 * @property {NetworkMonitor} networkMonitor
 * @property {ScreenReader} screenReader
 * @property {ShareReceiver} shareReceiver
 * @property {ShareSheet} shareSheet
 * @property {SpeechEngine} speechEngine
 * @property {TextRecognizer} textRecognizer
 * @property {Translator} translator
 */

/**
 * @typedef {object} AppLifecycle
 * @property {() => boolean} isInForeground
 * @property {(listener: (isInForeground: boolean) => void) => Function} subscribe
 */

/**
 * @typedef {object} Camera
 * @property {() => Promise<boolean>} hasPermission Never prompts.
 * @property {() => Promise<boolean>} requestPermission Prompts only if the phone still allows it.
 * @property {() => Promise<boolean>} hasDevice Whether the phone has a back camera.
 * @property {React.ComponentType<CameraPreviewProps>} Preview Fills its parent.
 *
 * @typedef {object} CameraPreviewProps
 * @property {React.Ref<{capturePhoto: () => Promise<string>}>} ref `capturePhoto` resolves the
 *   path of a temporary JPEG, which the caller deletes.
 * @property {boolean} isActive
 * @property {boolean} isTorchOn
 * @property {(device: {hasTorch: boolean}) => void} onStarted Called each time the preview starts.
 * @property {(quality: FrameQuality) => void} onFrameQuality Called about four times a second with
 *   the result of `measureFrameQuality`.
 * @property {(error: Error) => void} onError
 */

/**
 * @typedef {object} CameraShortcut
 * @property {() => Promise<'available' | 'added' | 'unsupported' | 'quickAction'>} getStatus
 *   `quickAction` is iOS, where the shortcut is always in the app icon's long-press menu.
 * @property {(label: string) => Promise<'added' | 'declined' | 'unsupported'>} requestShortcut
 * @property {(listener: () => void) => Function} subscribe Reports each launch through the
 *   shortcut exactly once, including the launch that started the app.
 */

/**
 * @typedef {object} DeviceLocale
 * @property {() => {langs: string[], region: string | null, uses24HourClock: boolean}} getLocale
 *   `langs` is in order of preference; `region` is an ISO 3166-1 alpha-2 code.
 */

/**
 * @typedef {object} FileSystem
 * @property {string} documentsDirectory
 * @property {string} cacheDirectory
 * @property {(path: string) => string} getFileUri A URI that `Image` can load.
 * @property {(path: string) => Promise<void>} createDirectory Recursive and idempotent. The
 *   directory is excluded from backups.
 * @property {(directory: string) => Promise<FileEntry[]>} listFiles Empty for a missing directory.
 * @property {(path: string) => Promise<boolean>} hasFile
 * @property {(path: string) => Promise<number>} getFileSize In bytes.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} copyFile `targetPath` must
 *   not exist.
 * @property {(path: string) => Promise<void>} deleteFile Resolves for a missing file.
 *
 * @typedef {{name: string, path: string, modifiedAtMs: number}} FileEntry
 */

/**
 * @typedef {object} Haptics
 * @property {() => void} vibrate One short pulse.
 */

/**
 * @typedef {object} ImagePicker
 * @property {() => Promise<string | null>} pickImage The path of a temporary copy, which the
 *   caller deletes, or null if the user cancelled.
 */

/**
 * @typedef {object} ImageResizer
 * @property {(path: string, maxSidePx: number) => Promise<ResizedImage>} resizeImage Writes an
 *   upright JPEG without metadata to the cache. Never enlarges. Rejects for a corrupt image.
 * @property {(path: string) => Promise<LuminanceFrame>} readLuminance The image's luminance at a
 *   long side of at most 1280 px, as input for `measureFrameQuality`.
 *
 * @typedef {{path: string, width: number, height: number}} ResizedImage
 */

/**
 * @typedef {object} KeepAwake
 * @property {(isEnabled: boolean) => void} setEnabled
 */

/**
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(entries: [string, string][]) => Promise<void>} multiSet Not atomic on iOS.
 * @property {(keys: string[]) => Promise<void>} multiRemove
 */

/**
 * @typedef {object} Linking
 * @property {(phoneNumber: string) => Promise<void>} openDialer Takes E.164; places no call.
 * @property {() => Promise<void>} openAppSettings
 */

/**
 * @typedef {object} NetworkMonitor
 * @property {() => Promise<Connection>} getConnection
 * @property {(listener: (connection: Connection) => void) => Function} subscribe
 *
 * @typedef {'wifi' | 'metered' | 'offline'} Connection `metered` is mobile data, metered Wi-Fi or
 *   any connection of unknown cost.
 */

/**
 * @typedef {object} ScreenReader
 * @property {() => Promise<boolean>} isEnabled
 * @property {(listener: (isEnabled: boolean) => void) => Function} subscribe
 * @property {(text: string) => void} announce
 * @property {(element: object) => void} focusElement Takes the value of a host component's ref.
 */

/**
 * @typedef {object} ShareReceiver
 * @property {(listener: (share: IncomingShare) => void) => Function} subscribe Reports each share
 *   exactly once, including the one that started the app.
 *
 * @typedef {{type: 'text', text: string}
 *   | {type: 'image', path: string}
 *   | {type: 'unsupported' | 'oversized' | 'unreadable'}} IncomingShare `path` is a temporary
 *   copy, which the listener deletes.
 */

/**
 * Both methods resolve when the sheet closes, whether or not anything was sent.
 *
 * @typedef {object} ShareSheet
 * @property {(text: string) => Promise<void>} shareText
 * @property {(files: {paths: string[], mimeType: string, caption?: string}) => Promise<void>} shareFiles
 *   Each path must be inside the cache directory.
 */

/**
 * @typedef {object} SpeechEngine
 * @property {() => Promise<Voice[]>} listVoices Installed voices that work offline, and no others.
 *   Waits for the engine; rejects with `code` `NO_ENGINE` if the phone has none.
 * @property {(request: SpeechRequest) => Promise<void>} speak Resolves once the engine has
 *   accepted the request. The caller keeps one request in flight.
 * @property {() => Promise<void>} stop Also drops a request that has not reached the engine yet.
 * @property {(listener: (event: SpeechEvent) => void) => Function} subscribe
 * @property {() => Promise<boolean>} openVoiceInstaller False where the phone has no installer
 *   that an app can open (iOS).
 * @property {() => Promise<boolean>} openEngineInstaller Likewise.
 * @property {() => Promise<boolean>} canSynthesizeToFile
 * @property {(request: FileSynthesisRequest) => Promise<void>} synthesizeToFile Writes one WAV
 *   file. Leaves no file after a failure; rejects with `code` `CANCELLED` after a cancellation.
 * @property {() => Promise<void>} cancelFileSynthesis
 *
 * @typedef {{id: string, lang: string, region: string | null, quality: number}} Voice A higher
 *   `quality` is better.
 *
 * @typedef {{utteranceId: number, text: string, voiceId: string, rate: number}} SpeechRequest
 *   The caller chooses `utteranceId`. `rate` is a multiple of normal speed.
 *
 * @typedef {object} SpeechEvent
 * @property {'start' | 'word' | 'finish' | 'cancel' | 'error'} type Some engines send no `word`.
 *   A stopped utterance may still send any of these.
 * @property {number} utteranceId
 * @property {number} [charIndex] For `word`: the UTF-16 index in `text` at which the word starts.
 *
 * @typedef {object} FileSynthesisRequest
 * @property {string[]} chunks Each at most 1,000 characters.
 * @property {string} voiceId
 * @property {number} rate
 * @property {string} outputPath Its directory must exist.
 * @property {(fraction: number) => void} onProgress
 */

/**
 * @typedef {object} TextRecognizer
 * @property {(path: string, script: 'Latin' | 'Devanagari') => Promise<TextBlock[]>} recognizeText
 *   Blocks come in no useful order. For a page without text it resolves `[]` or rejects.
 *
 * @typedef {{lines: TextLine[]}} TextBlock
 *
 * @typedef {object} TextLine
 * @property {string} text
 * @property {{left: number, top: number, width: number, height: number}} [frame]
 * @property {{x: number, y: number}[]} [cornerPoints] Clockwise from the text's own top left.
 * @property {number} [confidence] From 0 to 1; absent on iOS.
 */

/**
 * @typedef {object} Translator
 * @property {(text: string) => Promise<string | null>} identifyLanguage Null when unsure. May name
 *   a language that the app does not support.
 * @property {(lang: string) => Promise<boolean>} isModelDownloaded Always true for English.
 * @property {(lang: string, options: {allowsMeteredNetwork: boolean}) => Promise<void>} downloadModel
 * @property {(lang: string) => Promise<void>} deleteModel
 * @property {(text: string, sourceLang: string, targetLang: string) => Promise<string>} translate
 *   Never downloads a model.
 */
