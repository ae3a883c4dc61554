const accessed = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** The app's own declaration. Google's map library brings a manifest of its own. */
export const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    // Checked before a download, and shown when it is too little.
    accessed('DiskSpace', 'E174.1', '85F4.1'),
    // Of files in the app's own container.
    accessed('FileTimestamp', 'C617.1'),
    // For timers.
    accessed('SystemBootTime', '35F9.1'),
    // The app's own defaults.
    accessed('UserDefaults', 'CA92.1'),
  ],
};
