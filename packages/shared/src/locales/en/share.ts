export const share = {
    format: 'Image shape',
    standard: 'Standard',
    story: '9:16',
    square: '1:1',
    shareImage: 'Share image',
    saveImage: 'Save image',
    saved: 'Image saved',
    denied: 'Rosinbook isn’t allowed to add to your photos. You can still share the image.',
    failed: 'That could not be shared. Try again.',
    permissions: {
        pick: 'Rosinbook uses the photo you pick as a player’s picture.',
        save: 'Rosinbook saves the images you export to your photos.',
    },
};
