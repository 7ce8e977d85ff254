track: general
level: B2
title: Living with other people
description: Shared walls, shared bills and family loyalty
cover: course-general-b2
order: 4
lessons: [the-laundry-room-war, a-toast-to-my-sister, splitting-the-bill]
