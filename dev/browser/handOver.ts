import type { Links, Sharing } from '@core/services/device';
import { create } from 'zustand';

/** What the app last handed to a part of the phone that a browser lacks. */
export const useHandedOver = create<{ to: string; text: string } | null>(() => null);

const handOver = async (to: string, text: string) => useHandedOver.setState({ to, text }, true);

export const browserLinks: Links = {
  open: (url) => handOver('Another app', url),
  openSystemSettings: () => handOver('System settings', 'Set the permission in the control panel.'),
};

export const browserSharing: Sharing = {
  shareText: (text) => handOver('Share sheet', text),
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
