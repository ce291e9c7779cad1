import sharp from 'sharp';

// Each scene is SVG content for a 400×300 canvas.
const SCENES = {
  leakingTrap: `
    <rect width="400" height="300" fill="#D9CBB4"/><rect y="236" width="400" height="64" fill="#A9825A"/>
    <path d="M60 0h280v18q0 44-60 44H120q-60 0-60-44z" fill="#AEB8BC"/>
    <path d="M180 60v90a34 34 0 0 0 68 0v-24q0-14 14-14h138" fill="none" stroke="#F4F2EC" stroke-width="26"/>
    <path d="M162 84h36m-36 52h36m32 4h36" stroke="#C4C2BA" stroke-width="13"/>
    <path d="M214 202q12 17 0 21q-12-4 0-21m0 30q8 12 0 15q-8-3 0-15" fill="#4DA3D6"/>
    <ellipse cx="212" cy="268" rx="84" ry="15" fill="#6FA9C4"/>
    <rect x="44" y="160" width="44" height="92" rx="10" fill="#2F9E77"/><rect x="56" y="140" width="20" height="22" fill="#F4F2EC"/>`,
  swollenFloor: `
    <rect width="400" height="300" fill="#B88E62"/>
    <path d="M0 60h400M0 130h400M0 200h400M0 270h400M120 60v70m170 0v70M90 200v70" stroke="#8C6842" stroke-width="3"/>
    <path d="M110 130q30-70 120-50t80 90q-20 70-120 60t-80-100" fill="#6E4F31" opacity=".7"/>
    <ellipse cx="208" cy="156" rx="52" ry="30" fill="#7FB2CA" opacity=".8"/>`,
  streetLight: `
    <rect width="400" height="300" fill="#1D2B4A"/><rect y="240" width="400" height="60" fill="#2B3038"/>
    <circle cx="60" cy="50" r="18" fill="#F2EBD0"/><path d="m340 108-44 140h88z" fill="#F5D77A" opacity=".3"/>
    <path d="M340 246V108M170 262V70q0-24 26-24h34" fill="none" stroke="#7C8794" stroke-width="8"/>
    <circle cx="340" cy="104" r="12" fill="#FFE79A"/><rect x="214" y="40" width="48" height="18" rx="8" fill="#4B5462"/>
    <path d="m30 300 30-44m60 44 14-44m110 44-8-44" stroke="#B9BEC6" stroke-width="4"/>`,
  gate: `
    <rect width="400" height="300" fill="#BFE0EC"/><circle cx="220" cy="150" r="84" fill="#6DB98A"/>
    <rect y="240" width="400" height="60" fill="#B8B2A4"/><path d="M0 70h96v184H0zm304 0h96v184h-96z" fill="#C07A56"/>
    <path d="m102 92 170 16v160l-170-22zm34 3v155m34-152v157m34-154v158m34-155v160M102 170l170 18" fill="none" stroke="#26332F" stroke-width="7"/>
    <rect x="262" y="176" width="28" height="12" rx="3" fill="#F5B544"/>`,
  branch: `
    <rect width="400" height="300" fill="#79B56E"/><rect width="400" height="80" fill="#BFE0EC"/>
    <path d="M180 80h50l110 220H70z" fill="#D8CDB6"/>
    <path d="m40 220 300-60m-190 38 50 44m30-60 36-48" stroke="#6B4A2E" stroke-width="14" stroke-linecap="round"/>
    <g fill="#2F7E52"><circle cx="340" cy="152" r="34"/><circle cx="272" cy="124" r="24"/><circle cx="208" cy="246" r="22"/></g>`,
};

export type SceneName = keyof typeof SCENES;

export function renderPicture(sceneName: SceneName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">${SCENES[sceneName]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
