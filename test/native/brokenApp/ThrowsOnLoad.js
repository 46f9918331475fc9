throw new Error('This module throws as it loads.');
